#!/usr/bin/env bash
# Parses and lints every Swift file, then runs the tests of every Swift package.
# With --format, rewrites the files in the style of .swift-format instead.
# Parsing finds syntax errors only: a file that imports an Apple framework is not type-checked.
set -euo pipefail
cd "$(dirname "$0")/.."

# .ci/run creates the chroot, and has the same default.
swift_chroot=${SWIFT_CHROOT:-/var/cache/porchlight/swift-chroot}
build_directory=/tmp/porchlight-swift-build-$(pwd | cksum | cut -d ' ' -f 1)

run_in_toolchain() {
  if command -v swift >/dev/null; then
    "$@"
    return
  fi
  # The mounts belong to a private namespace, and end with the command.
  unshare --mount bash -euc '
    mount -t proc proc "$0/proc"
    mount --rbind /dev "$0/dev"
    mkdir -p "$0/checkout"
    mount --bind . "$0/checkout"
    exec chroot "$0" env --chdir=/checkout "$@"
  ' "$swift_chroot" "$@"
}

list_files() {
  git ls-files --cached --others --exclude-standard -- "$1"
}

if ! command -v swift >/dev/null && [[ ! -e $swift_chroot/.complete ]]; then
  echo "Swift 6 is missing: there is no swift on PATH, and no chroot at $swift_chroot." >&2
  echo 'Install Swift 6, or on Debian run .ci/run as root, which creates the chroot.' >&2
  exit 1
fi

swift_files=()
while IFS= read -r file; do
  swift_files+=("$file")
done < <(list_files '*.swift')

if [[ ${1:-} == --format ]]; then
  run_in_toolchain swift format --in-place --parallel "${swift_files[@]}"
  exit
fi

echo "Parsing and linting ${#swift_files[@]} Swift files"
# One invocation per file, because swiftc refuses two files with the same base name.
printf '%s\0' "${swift_files[@]}" | run_in_toolchain xargs -0 -n 1 -P 4 swiftc -parse
run_in_toolchain swift format lint --strict --parallel "${swift_files[@]}"

while IFS= read -r manifest; do
  package_directory=$(dirname "$manifest")
  echo "Testing $package_directory"
  run_in_toolchain swift test --disable-swift-testing --package-path "$package_directory" \
    --scratch-path "$build_directory/$package_directory" </dev/null
done < <(list_files '*Package.swift')
