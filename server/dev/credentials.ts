export const DEV_PARTNER_API_KEY = 'development-partner-key';
