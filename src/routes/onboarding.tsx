export { OnboardingPage as default } from '@/screens/onboarding/onboarding-page';
