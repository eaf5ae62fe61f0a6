#!/usr/bin/env bash
# Usage: publish-release.sh TAG APK MAP
# Publishes a GitHub release with checksums. With no key to sign the APK, it is marked as a test build.
set -euo pipefail
tag=$1 apk=$2 map=$3

work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
files="$work/files"
mkdir "$files"
cp "$map" "$files/bulgaria.pmtiles"

if [ -n "${ANDROID_KEYSTORE:-}${ANDROID_KEYSTORE_PASSWORD:-}" ]; then
  : "${ANDROID_KEYSTORE:?is missing}" "${ANDROID_KEYSTORE_PASSWORD:?is missing}"
  apksigner=$(find "$ANDROID_HOME/build-tools" -name apksigner | sort -V | tail -n 1)
  signed="$files/average-speed-tracker-$tag.apk"
  base64 --decode --ignore-garbage <<<"$ANDROID_KEYSTORE" >"$work/keystore"
  "$apksigner" sign --ks "$work/keystore" --ks-pass env:ANDROID_KEYSTORE_PASSWORD \
    --v4-signing-enabled false --out "$signed" "$apk"
  certificate=$("$apksigner" verify --print-certs "$signed" | grep 'SHA-256')
  marks=(--title "$tag")
  notes="The APK is signed with this repository's key. \`$certificate\`"
else
  cp "$apk" "$files/average-speed-tracker-$tag-test-build.apk"
  marks=(--title "$tag (test build)" --prerelease)
  notes="**This is a test build.** The repository has no signing key, so the APK is signed with a \
debug key that anyone can use. A signed release cannot be installed over it, and removing it erases \
its trips."
fi

(cd "$files" && sha256sum -- *.apk *.pmtiles >SHA256SUMS)
gh release create "$tag" --verify-tag "${marks[@]}" --notes "$notes

To install it, open the APK on an Android phone. It already holds the full map, \`bulgaria.pmtiles\` \
(© OpenStreetMap contributors, ODbL; © OpenMapTiles; GeoNames)." "$files"/*
