// Lays a rendered tree out with Yoga, as a phone does, and prints each view that is taller or
// shorter than its children. It runs apart from Jest, which cannot load Yoga's module.
import { readFileSync } from "node:fs";
import Yoga, { Align, Edge, Errata, FlexDirection, Gutter, Justify, Wrap } from "yoga-layout";

const config = Yoga.Config.create();
// As React Native's YogaLayoutableShadowNode.cpp has it.
config.setErrata(Errata.All);

const pascal = (text) => text.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const KEYWORDS = {
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
};

function applyStyle(node, name, value) {
  const [, box, edge] = name.match(/^(margin|padding|border(?=\w*Width))(\w*?)(?:Width)?$/) ?? [];
  if (box) node[`set${pascal(box)}`](Edge[edge || "All"], value);
  else if (/gap$/i.test(name)) node.setGap(Gutter[pascal(name.slice(0, -3)) || "All"], value);
  else if (KEYWORDS[name]) node[`set${pascal(name)}`](KEYWORDS[name][pascal(value)]);
  else if (/^(flex\w*|(min|max)?(width|height))$/i.test(name)) node[`set${pascal(name)}`](value);
}

function build({ style, text, children }) {
  const node = Yoga.Node.create(config);
  for (const [name, value] of Object.entries(style)) applyStyle(node, name, value);
  const built = children.filter((child) => child.style.position !== "absolute").map(build);
  for (const [place, child] of built.entries()) node.insertChild(child.node, place);
  if (style.fontSize) {
    // Near enough for wrapping: half an em for a Latin letter, and a whole one for any other.
    const width = (text.replace(/[^\0-\u2fff]/g, "xx").length * style.fontSize) / 1.9;
    node.setMeasureFunc((room) => ({
      width: Math.min(width, room || width),
      height: (Math.ceil(width / (room + 1)) || 1) * (style.lineHeight ?? style.fontSize),
    }));
  }
  return { node, style, text, children: built };
}

function gapsIn({ node, style, text, children }) {
  if (children.length === 0) return [];
  const edge = (of, side) => of.getComputedPadding(side) + of.getComputedBorder(side);
  const bottom = Math.max(
    ...children.map(
      ({ node: child }) =>
        child.getComputedTop() + child.getComputedHeight() + child.getComputedMargin(Edge.Bottom),
    ),
  );
  const gap =
    node.getComputedHeight() -
    Math.max(bottom + edge(node, Edge.Bottom), style.minHeight ?? style.height ?? 0);
  return [
    ...(Math.abs(gap) > 8 ? [`${gap} under ${text.slice(0, 40)}`] : []),
    ...children.flatMap(gapsIn),
  ];
}

const trees = JSON.parse(readFileSync(0, "utf8"));
const gaps = [320, 360, 390, 430].flatMap((width) =>
  trees.map(build).flatMap((root) => {
    root.node.calculateLayout(width, undefined);
    return gapsIn(root).map((gap) => `At ${width} wide, ${gap}`);
  }),
);
console.log(JSON.stringify(gaps));
