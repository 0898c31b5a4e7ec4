import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ComponentType } from 'react';

export type GradientProps = Omit<LinearGradientProps, 'start' | 'end' | 'dither'>;

/** From top to bottom. */
export const Gradient: ComponentType<GradientProps> = LinearGradient;
