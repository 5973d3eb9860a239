import { createContext } from 'react';

/** Holds `{ topOverlayId, registerOverlay }`; see OverlayHost. */
export const OverlayContext = createContext(null);
