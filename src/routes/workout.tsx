export { WorkoutPage as default } from '@/screens/workout/workout-page';
