// Lays out the trees on standard input as a phone would, and prints the controls and scroll views of each.
// A process of its own, since Yoga's module cannot be loaded in Jest.
import { readFileSync } from "node:fs";

import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from "yoga-layout";

const config = Yoga.Config.create();
config.setErrata(Errata.All);

const pascal = (name) =>
  name.replace(/(^|-)(.)/g, (_all, _dash, letter) => letter.toUpperCase());
const ENUMS = {
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  overflow: Overflow,
  display: Display,
};
const SIZES =
  /^(flex(Grow|Shrink|Basis)?|(min|max)(Width|Height)|width|height)$/;

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    const [, box, edge] =
      /^(margin|padding|border)(Top|Bottom|Left|Right|Start|End|Horizontal|Vertical|)(?:Width)?$/.exec(
        name
      ) ?? [];
    if (box) node[`set${pascal(box)}`](Edge[edge || "All"], value);
    else if (SIZES.test(name)) node[`set${pascal(name)}`](value);
    else if (name in ENUMS)
      node[`set${pascal(name)}`](ENUMS[name][pascal(value)]);
    else if (name === "position")
      node.setPositionType(PositionType[pascal(value)]);
    else if (/^(top|bottom|left|right|start|end)$/.test(name))
      node.setPosition(Edge[pascal(name)], value);
    else if (/^(rowG|columnG|g)ap$/.test(name))
      node.setGap(Gutter[pascal(name.slice(0, -3)) || "All"], value);
  }
}

function build(tree) {
  const node = Yoga.Node.create(config);
  applyStyle(node, tree.style);
  if (tree.text)
    node.setMeasureFunc((room) => {
      const lines = Math.min(
        tree.text.mostLines ?? Infinity,
        Math.ceil(tree.text.width / Math.max(1, room || Infinity)) || 1
      );
      return {
        width: Math.min(tree.text.width, room || Infinity),
        height: lines * tree.text.lineHeight,
      };
    });
  tree.children.forEach((child, index) =>
    node.insertChild(build(child), index)
  );
  return node;
}

function boxesIn(tree, node, offset, scrolls) {
  const { top, width, height } = node.getComputedLayout();
  const y = offset + top;
  return [
    ...(tree.name
      ? [
          {
            name: tree.name,
            top: y,
            bottom: y + height,
            width,
            height,
            scrolls,
          },
        ]
      : []),
    ...tree.children.flatMap((child, index) =>
      boxesIn(
        child,
        node.getChild(index),
        y,
        scrolls || tree.style.overflow === "scroll"
      )
    ),
  ];
}

const laidOut = JSON.parse(readFileSync(0, "utf8")).map((tree) => {
  const node = build(tree);
  node.calculateLayout();
  const boxes = boxesIn(tree, node, 0, false);
  node.freeRecursive();
  return boxes;
});
process.stdout.write(JSON.stringify(laidOut));
