declare namespace NodeJS {
  interface ProcessEnv {
    /** The draft server's base URL. Expo inlines it when it bundles the app. */
    EXPO_PUBLIC_DRAFT_API_URL?: string;
  }
}
