export interface PhotoEncoder {
  /**
   * Returns the URI of a temporary JPEG whose longer side is at most 1600 px.
   * It holds only the pixels of `sourceUri`, so location metadata is dropped.
   */
  encodePhoto(sourceUri: string): Promise<string>;
}
