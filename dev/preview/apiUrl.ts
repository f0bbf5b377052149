/** End-to-end tests name their own server in the `apiUrl` query parameter. */
export const apiUrl: string =
  new URLSearchParams(window.location.search).get('apiUrl') ?? import.meta.env.VITE_API_URL;
