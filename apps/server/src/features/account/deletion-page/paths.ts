export const DELETION_PATH = '/account/delete';
export const CONFIRMATION_PATH = '/account/delete/confirm';
