export interface PhotoEncoder {
  /**
   * Returns the URI of a temporary JPEG whose longer side is at most `maxSidePx`, by default 1600.
   * It holds only the pixels of `sourceUri`, so location metadata is dropped.
   */
  encodePhoto(sourceUri: string, maxSidePx?: number): Promise<string>;
}
