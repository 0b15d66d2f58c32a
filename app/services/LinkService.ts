export interface LinkService {
  /**
   * Reports the link that launched the app, if any, and each later one. Returns the function that
   * unsubscribes `listener`.
   */
  subscribe: (listener: (url: string) => void) => () => void
}
