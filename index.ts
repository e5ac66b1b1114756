// The services start here and not in a screen, since Android runs this file with no screen too.
import 'expo-router/entry';
import '@/runtime/log-uncaught';
import '@/runtime';
import '@/runtime/follow-theme';
