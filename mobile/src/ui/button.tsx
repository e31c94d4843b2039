import { createContext, useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FooterRowContext, InFooterContext } from './footer';
import { Icon, type IconType } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { InBarContext, Text } from './text';
import { MIN_TARGET, radius, space, typeSizes, useColors, useIsCramped, type Color } from './theme';
import { useEqualShare } from './use-equal-share';

/** A footer never scrolls away, so its buttons must leave the content room. */
const LARGEST_IN_A_FOOTER = typeSizes.title.fontSize;

/** True on a notice, into whose tint a secondary button's own would sink. */
export const OnTintContext = createContext(false);

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';

const KINDS: Record<Kind, { ink: Color; fill?: Color }> = {
  primary: { ink: 'onAction', fill: 'action' },
  secondary: { ink: 'action', fill: 'actionSoft' },
  quiet: { ink: 'action' },
  danger: { ink: 'onDanger', fill: 'danger' },
};

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: Kind;
  icon?: IconType;
  compact?: boolean;
  /** Shares a row's width equally with its neighbors. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  grow,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const equalShare = useEqualShare('fit-content');
  const isInFooterRow = useContext(FooterRowContext);
  const isInFooter = useContext(InFooterContext);
  const isInBar = useContext(InBarContext);
  const isCramped = useIsCramped();
  const isOnTint = useContext(OnTintContext);
  const { ink } = KINDS[kind];
  const fill = isOnTint && kind === 'secondary' ? 'surface' : KINDS[kind].fill;
  const size = compact ? 'small' : 'body';
  // With large text there is room for the icon or the words, and a header needs its room for the title.
  if (icon && isCramped && isInBar)
    return <IconButton {...props} label={label} icon={icon} color="action" />;
  return (
    <Tappable
      {...props}
      tintsOnHover
      style={[
        styles.button,
        compact && styles.compact,
        isInFooterRow ? fill && styles.inFooterRow : grow && [equalShare, styles.sharing],
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {(isBusy) => (
        <>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : (
            icon && !isCramped && <Icon of={icon} size={18} color={ink} />
          )}
          <Text
            bold
            center
            size={size}
            color={ink}
            {...(isInFooter && {
              maxFontSizeMultiplier: LARGEST_IN_A_FOOTER / typeSizes[size].fontSize,
            })}
          >
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon: IconType;
  color?: Color;
  filled?: boolean;
  /** Puts a disc behind the icon, so that it reads on a photo. */
  raised?: boolean;
}

export function IconButton({
  label,
  icon,
  color,
  filled,
  raised,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { surface } = useColors();
  return (
    <Tappable
      {...props}
      tintsOnHover
      aria-label={label}
      style={[styles.icon, raised && { backgroundColor: surface }, style]}
    >
      <Icon of={icon} size={22} color={color} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: space(13),
    paddingHorizontal: space(5),
    paddingVertical: space(2),
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    maxWidth: '100%',
  },
  compact: { minHeight: MIN_TARGET, paddingHorizontal: space(3) },
  sharing: { paddingHorizontal: space(2) },
  inFooterRow: { minWidth: space(44) },
  icon: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
