import {Text as NativeText, type TextProps} from 'react-native';

const VARIANTS = {
  figure: 'text-2xl font-extrabold',
  heading: 'text-xl font-bold',
  title: 'text-base font-bold',
  body: 'text-base',
  strong: 'text-sm font-bold',
  small: 'text-sm',
  caption: 'text-xs font-semibold',
  label: 'text-xs font-bold uppercase tracking-wider',
  // In pixels, because the bars that hold these cannot grow with a browser's text size.
  badge: 'text-[12px] font-semibold leading-[16px]',
  header: 'text-[18px] font-semibold uppercase tracking-widest',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  brand: 'text-brand',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
  'on-fill': 'text-on-fill',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
}

export function Text({variant = 'body', tone = 'ink', className = '', ...props}: Props) {
  return (
    <NativeText
      {...props}
      className={`min-w-0 web:max-w-full ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    />
  );
}
