/** Wide enough to stay sharp under pinch zoom. */
const CANVAS_WIDTH_PIXELS = 1600;

/** Replaces `page.getTextContent()`, which iterates a stream in a way that WebKit lacks. */
async function readPageText(page) {
  const items = [];
  const sink = new WritableStream({ write: (chunk) => items.push(...chunk.items) });
  await page.streamTextContent().pipeTo(sink);
  return items.map((item) => item.str).join(' ');
}

/** Draws `page` only while it is near the viewport, because each canvas holds about 14 MB. */
function appendPage(page) {
  const scale = CANVAS_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.body.appendChild(document.createElement('canvas'));
  canvas.style.aspectRatio = `${viewport.width} / ${viewport.height}`;

  let renderTask;
  const updateCanvas = async (entries) => {
    const { isIntersecting } = entries[entries.length - 1];
    renderTask?.cancel();
    canvas.width = isIntersecting ? viewport.width : 1;
    canvas.height = isIntersecting ? viewport.height : 1;
    if (!isIntersecting) return;

    renderTask = page.render({ canvas, viewport });
    renderTask.promise.catch((error) => {
      if (error.name !== 'RenderingCancelledException') throw error;
    });
    // Screen readers read the fallback content of a canvas.
    canvas.textContent = await readPageText(page);
  };
  new IntersectionObserver(updateCanvas, { root: document, rootMargin: '50%' }).observe(canvas);
}

/** Shows the PDF whose bytes are `base64`, and returns its page count. */
window.showPdf = async (base64) => {
  const { getDocument, VerbosityLevel } = window.pdfjsLib;
  const pdf = await getDocument({ data: atob(base64), verbosity: VerbosityLevel.ERRORS }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    appendPage(await pdf.getPage(pageNumber));
  }
  return pdf.numPages;
};
