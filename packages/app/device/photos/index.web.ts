import { download } from "@splitter/app/device/download";
import { captureRef } from "react-native-view-shot";
import { type Photos, PICTURE_PIXELS, PICTURE_POINTS, type Picture } from "./types";

const PNG = { type: "image/png" };

function toFile({ uri, name }: Picture): File {
  const binary = atob(uri.slice(uri.indexOf(",") + 1));
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  return new File([bytes], `${name}.png`, PNG);
}

const SKIP = "data-html2canvas-ignore";

/** The capture copies the whole page first, which is most of its cost unless the rest is skipped. */
function elementsBeside(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  const siblings = Array.from(parent.children).filter(
    (other) => other !== element && other.tagName !== "STYLE",
  );
  return [...siblings, ...elementsBeside(parent)];
}

export const photos: Photos = {
  layoutWidth: PICTURE_POINTS,
  canShare: navigator.canShare?.({ files: [new File([], "picture.png", PNG)] }) ?? false,

  async pixelHeightOf(view) {
    await document.fonts.ready;
    // The capture rounds a part of a point up.
    return ((view.getBoundingClientRect().height + 2) * PICTURE_PIXELS) / PICTURE_POINTS;
  },

  async capture(view, name) {
    const element = view as unknown as HTMLElement;
    // view-shot draws at the screen's density and offers no scale, so the element is enlarged.
    const scale = PICTURE_PIXELS / (PICTURE_POINTS * window.devicePixelRatio);
    element.style.transformOrigin = "0 0";
    element.style.transform = `scale(${scale})`;

    for (const other of elementsBeside(element)) other.setAttribute(SKIP, "");

    const uri = await captureRef(view, { format: "png", result: "data-uri" });
    // A canvas that the browser could not make gives "data:,", and no error.
    return { uri, name, isEmpty: !uri.startsWith("data:image/png") };
  },

  requestPermission: async () => "granted",

  save: async ({ uri, name }) => download(`${name}.png`, uri),

  async share(picture) {
    try {
      await navigator.share({ files: [toFile(picture)] });
    } catch (error) {
      const wasCancelled = error instanceof DOMException && error.name === "AbortError";
      if (!wasCancelled) throw error;
    }
  },
};
