import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type ScaledSize,
  type TextProps,
  type TextStyle,
} from 'react-native';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The result of `forwardRef`, which `Text` and `TextInput` are in react-native-web. */
interface ForwardRefComponent {
  render: (props: ScalingProps, ref: Ref<unknown>) => ReactNode;
}

/** The multiplier of the enclosing `Text`, which nested text inherits. */
const MultiplierContext = createContext<number | null>(null);

function getMultiplier(props: ScalingProps, textScale: number): number | undefined {
  if (props.allowFontScaling === false) return 1;
  return props.maxFontSizeMultiplier ? Math.min(props.maxFontSizeMultiplier, textScale) : undefined;
}

function scaleStyle({ fontSize, lineHeight }: TextStyle, multiplier: number): TextStyle {
  return {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

function scaleComponent(component: ForwardRefComponent, textScale: number): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const inheritedMultiplier = useContext(MultiplierContext);
    const multiplier = getMultiplier(props, textScale) ?? inheritedMultiplier ?? textScale;
    const style = [props.style, scaleStyle(StyleSheet.flatten(props.style) ?? {}, multiplier)];
    return (
      <MultiplierContext value={multiplier}>
        {renderUnscaled({ ...props, style }, ref)}
      </MultiplierContext>
    );
  };
}

/**
 * Stands in for the system's text size, which react-native-web ignores. Call it before the first
 * render. It scales linearly, as iOS does; Android 14 and later enlarge big fonts less.
 */
export function applyTextScale(textScale: number): void {
  const setFontScale = ({ window }: { window: ScaledSize }) => (window.fontScale = textScale);
  setFontScale({ window: Dimensions.get('window') });
  // A resize resets `fontScale`. This listener runs before those of the components.
  Dimensions.addEventListener('change', setFontScale);

  // React Native's types declare both components as classes.
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    scaleComponent(component, textScale);
  }
}
