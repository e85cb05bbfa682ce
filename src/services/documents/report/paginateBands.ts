import type { Band } from './band';

interface PositionedBand {
  band: Band;
  /** Measured from the top of the page's content. */
  top: number;
}

/** The height of the band at `startIndex` together with the bands that must stay with it. */
function measureKeptHeight(bands: readonly Band[], startIndex: number): number {
  let height = 0;
  for (let index = startIndex; index < bands.length; index++) {
    height += (bands[index].marginTop ?? 0) + bands[index].height;
    if (!bands[index].keepsWithNext) break;
  }
  return height;
}

/** Distributes `bands` over pages whose content is `pageHeight` high. */
export function paginateBands(bands: readonly Band[], pageHeight: number): PositionedBand[][] {
  const pages: PositionedBand[][] = [];
  let top = Infinity;

  function appendBand(band: Band): void {
    pages[pages.length - 1].push({ band, top });
    top += band.height;
  }

  bands.forEach((band, index) => {
    const marginTop = band.marginTop ?? 0;
    const keptHeight = measureKeptHeight(bands, index);
    const requiredHeight = keptHeight <= pageHeight ? keptHeight : marginTop + band.height;
    if (top + requiredHeight <= pageHeight) {
      top += marginTop;
    } else {
      pages.push([]);
      top = 0;
      if (band.repeatedHeader) appendBand(band.repeatedHeader);
    }
    appendBand(band);
  });
  return pages;
}
