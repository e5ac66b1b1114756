export interface Size {
    width: number;
    height: number;
}

export interface Frame extends Size {
    left: number;
    top: number;
}
