// React's development build captures a stack trace for each element, and Jest sets the limit to 100.
Error.stackTraceLimit = 10;
