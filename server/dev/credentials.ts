export const DEV_PARTNER_API_KEY = 'development-partner-key';
export const DEV_PAYMENT_API_KEY = 'development-payment-key';
