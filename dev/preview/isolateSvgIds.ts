let svgCount = 0;

function isolateIds(svg: SVGSVGElement): void {
  svgCount += 1;
  const suffix = `-${svgCount}`;
  svg.dataset.hasIsolatedIds = 'true';
  for (const element of svg.querySelectorAll('*')) {
    for (const attribute of element.attributes) {
      attribute.value =
        attribute.name === 'id'
          ? attribute.value + suffix
          : attribute.value.replace(/url\(#(.+?)\)/, `url(#$1${suffix})`);
    }
  }
}

/**
 * On a phone, gradient ids are local to their SVG. In a browser they share the page, and one that resolves into
 * another illustration or a hidden screen paints wrongly. This gives each mounted SVG its own ids.
 */
export function isolateSvgIds(): void {
  new MutationObserver(() => {
    document.querySelectorAll<SVGSVGElement>('svg:not([data-has-isolated-ids])').forEach(isolateIds);
  }).observe(document.body, { childList: true, subtree: true });
}
