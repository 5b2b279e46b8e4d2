import { LinearGradient } from 'expo-linear-gradient';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';

export const Shimmer = createShimmerPlaceholder(LinearGradient);
