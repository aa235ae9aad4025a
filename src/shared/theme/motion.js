import { useReducedMotion } from 'react-native-reanimated';

const ANIMATIONS = {
  slideIn: {
    animationName: { from: { transform: [{ translateY: 240 }] } },
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: { to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
};

/** Returns the style of an animation for an Animated.View, or null with Reduce Motion on. */
export function useAnimation(name) {
  return useReducedMotion() ? null : ANIMATIONS[name];
}
