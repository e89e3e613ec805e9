export { SavedPlansScreen as default } from '@/features/plans/SavedPlansScreen';
