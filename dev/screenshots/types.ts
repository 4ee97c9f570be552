/** Writes a PNG file to `outputDirectory` for each state whose name contains `nameFilter`. */
export type CaptureScreenshots = (outputDirectory: string, nameFilter: string) => Promise<void>
