/** The IndexedDB object store that maps each `FilePath` to a Blob. */
export const FILE_DATABASE = { name: 'pinpunch', storeName: 'files' };
