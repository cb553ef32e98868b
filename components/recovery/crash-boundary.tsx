import { Component, type ReactNode } from "react";

import { ExportButton } from "@/components/settings/data-buttons";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { EmptyList } from "@/components/ui/empty-list";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { copy } from "@/constants/copy";
import { actions } from "@/lib/store";

const text = copy.recovery;

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Turns an error while drawing into a way back, not a blank page. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly startOver = (): void => {
    actions.showSheet(undefined);
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScreenFrame title={copy.appName}>
        <CardStack>
          <EmptyList
            icon="alert-circle-outline"
            title={text.crashHeading}
            body={text.crashBody}
          />
          <Button
            title={copy.period.backToToday}
            onPress={this.startOver}
            testID="crash-back"
          />
          <ExportButton
            title={copy.backup.export}
            write={actions.exportBackup}
            testID="backup-export"
          />
        </CardStack>
      </ScreenFrame>
    );
  }
}
