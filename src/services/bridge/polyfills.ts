// Built-ins that the web views of iOS 16.4 to 17.3, and of Android before Chrome 119, lack.
// pdf.js's legacy build uses the first three, and brings its own polyfills for newer ones.
import 'core-js/stable/promise/with-resolvers';
import 'core-js/stable/array-buffer';
import 'core-js/stable/array/to-spliced';
import 'core-js/stable/array/to-sorted';
import 'core-js/stable/array/to-reversed';
