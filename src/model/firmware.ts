export const UPDATE_MIN_BATTERY_PERCENT = 30;

/** Why an update cannot start. */
export type UpdateObstacle =
    | 'noPod'
    | 'noUpdate'
    | 'notConnected'
    | 'running'
    | 'background'
    | 'batteryUnknown'
    | 'batteryLow';

/** Why an update that started did not finish. */
export type UpdateFailure =
    | 'linkLost'
    | 'silent'
    | 'refused'
    | 'notStarted'
    | 'wrongPod'
    | 'unsupported'
    | 'badImage'
    | 'battery'
    | 'background'
    | 'running';

export interface UpdateProgress {
    step: 'preparing' | 'uploading' | 'restarting' | 'confirming';
    /** How much of the image the pod holds, from 0 to 1. */
    sent: number;
}

export function batteryObstacle(percent: number | null): UpdateObstacle | null {
    if (percent === null) return 'batteryUnknown';
    return percent < UPDATE_MIN_BATTERY_PERCENT ? 'batteryLow' : null;
}
