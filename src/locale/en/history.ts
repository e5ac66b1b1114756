export const history = {
    deleteNamed: 'Delete {{name}}',
};
