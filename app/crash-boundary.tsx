import { Component, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { EmptyList } from "@/components/ui/empty-list";
import { useCopy } from "@/hooks/use-copy";
import { actions } from "@/lib/store";

import { Later } from "./later";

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
    return <CrashNotice onBack={this.startOver} />;
  }
}

function CrashNotice({ onBack }: { onBack(): void }): ReactElement {
  const copy = useCopy();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <CardStack>
        <EmptyList
          icon="alert-circle-outline"
          title={copy.recovery.crashHeading}
          body={copy.recovery.crashBody}
        />
        <Button
          title={copy.period.backToToday}
          onPress={onBack}
          testID="crash-back"
        />
        <Later.ExportButton />
      </CardStack>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
