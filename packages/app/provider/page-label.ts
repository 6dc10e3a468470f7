/** A phone takes the app's name from app.config.ts. */
export function labelPage(_language: string, _title: string): void {}
