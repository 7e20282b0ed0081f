/** The oral examiner's origin. The bundler inlines it at build time; see `.env.example`. */
export const API_URL: string | null = process.env.EXPO_PUBLIC_API_URL || null;
