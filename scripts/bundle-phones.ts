import { runExpo } from './lib/expo';

// Bytecode would only repeat what the bundler has proved, and its compiler is missing on Arm.
runExpo('export -p ios -p android --no-bytecode --no-minify --output-dir ../.cache/phone-bundles'.split(' '));
