export { OnboardingGate } from './ui/Onboarding';
