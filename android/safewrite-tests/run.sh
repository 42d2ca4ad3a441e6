#!/bin/sh
# Compiles and tests app.pacepin.media.safewrite on the JVM.
# Needs kotlinc, java, ffmpeg and exiftool on PATH.
set -eu

test_directory=$(cd "$(dirname "$0")" && pwd)
source_directory="$test_directory/../app/src/main/java/app/pacepin/media/safewrite"
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc "$source_directory" "$test_directory" -include-runtime -d "$output_directory/tests.jar"
java -cp "$output_directory/tests.jar" app.pacepin.media.safewrite.TestRunnerKt "$output_directory"
