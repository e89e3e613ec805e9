export { MountainScreen as default } from '@/features/mountain/MountainScreen';
