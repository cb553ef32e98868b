import type { ReactElement } from "react";
import { Pie, PolarChart } from "victory-native";

import { palette } from "@/constants/theme";

const GAP = { angularStrokeWidth: 3, angularStrokeColor: palette.card };

interface DonutDrawingProps {
  slices: { name: string; amount: number; color: string }[];
  size: number;
}

export function DonutDrawing({
  slices,
  size,
}: DonutDrawingProps): ReactElement {
  return (
    <PolarChart
      data={slices}
      labelKey="name"
      valueKey="amount"
      colorKey="color"
      explicitSize={{ width: size, height: size }}
    >
      <Pie.Chart innerRadius="50%" startAngle={-90}>
        {() => (
          <>
            <Pie.Slice />
            {slices.length > 1 && <Pie.SliceAngularInset angularInset={GAP} />}
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
