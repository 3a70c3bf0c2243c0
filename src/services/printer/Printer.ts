/** Lengths are in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /**
   * Returns the URI of a temporary PDF. `html` must embed its images as data URIs and repeat
   * `layout` in an `@page` rule, which is where Android reads the margin.
   */
  renderPdf(html: string, layout: PageLayout): Promise<string>;
}
