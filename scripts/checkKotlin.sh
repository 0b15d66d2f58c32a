#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the files that import nothing from Android or React
# Native. Needs ktlint, kotlinc and kotlin on PATH, and Debian's junit4 and libgoogle-gson-java.
# Elsewhere, set KOTLIN_TEST_CLASSPATH to the JUnit 4, Hamcrest and Gson jars.
set -euo pipefail
cd "$(dirname "$0")/.."

libraries=${KOTLIN_TEST_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar:/usr/share/java/gson.jar}
source_directory=android/app/src
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative "$source_directory/**/*.kt"

grep -rLE --include='*.kt' '^import (android|androidx|com\.facebook)\.' "$source_directory" |
  xargs kotlinc -Werror -language-version 2.1 -api-version 2.1 -jvm-target 17 \
    -classpath "$libraries" -d "$output_directory"

find "$source_directory/test/java" -name '*Test.kt' | sed -E 's#.*/test/java/##; s#\.kt$##; s#/#.#g' |
  xargs kotlin -classpath "$output_directory:$libraries:test/fixtures/provider" org.junit.runner.JUnitCore
