import { createAction } from '@reduxjs/toolkit';

/** Stored records and permissions are loaded. Dispatched once. */
export const appStarted = createAction('app/started');

/** The app is active again, and permissions were read again. */
export const appForegrounded = createAction('app/foregrounded');

/** The health store's content or the app's access to it changed. */
export const healthDataChanged = createAction('app/healthDataChanged');

/** The photo library's content or the app's access to it changed. */
export const mediaLibraryChanged = createAction('app/mediaLibraryChanged');
