import 'expo-router/entry';
import { withholdCrashMessages } from '@/lib/crash-reports';
import { registerKeyboardTask } from '@/modules/keyboard';

withholdCrashMessages();
registerKeyboardTask();
