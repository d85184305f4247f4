const query = new URLSearchParams(window.location.search);

/** The dev server. `npm run dev` sets the variable; each end-to-end test passes its own server. */
export const serverUrl: string = query.get('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const isMenuVisible: boolean = query.get('menu') !== 'hidden';
