export const STATIC_PREVIEW_PORT = 8097;

/** Set `PREVIEW_URL` to test against `npm run dev` instead of the static export in dev/dist. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${STATIC_PREVIEW_PORT}/`;
