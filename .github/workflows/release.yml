name: Release

on:
  push:
    tags: ['v[0-9]*']

permissions:
  contents: read

jobs:
  map:
    runs-on: ubuntu-latest
    # Debian's tilemaker is the one that the tests run.
    container: node:20-bookworm
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - name: Check the tag
        run: |
          version=$(node -p 'require("./package.json").version')
          if [ "$GITHUB_REF_NAME" != "v$version" ]; then
            echo "::error::package.json says $version. \"npm version\" changes it and makes the tag."
            exit 1
          fi
      - run: apt-get update -qq && apt-get install -y -qq tilemaker
      - run: npm run map:build
      - uses: actions/upload-artifact@v7
        with:
          name: full-map
          path: assets/map/bulgaria.pmtiles
          if-no-files-found: error

  phones:
    needs: map
    uses: ./.github/workflows/phones.yml
    with:
      map: full-map

  # The only job that sees the key. It installs no package, so none can read it.
  publish:
    needs: phones
    runs-on: ubuntu-24.04
    timeout-minutes: 15
    permissions:
      contents: write
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/download-artifact@v8
        with:
          path: built
          merge-multiple: true
      - run: scripts/publish-release.sh "$GITHUB_REF_NAME" built/*.apk built/bulgaria.pmtiles
        env:
          GH_REPO: ${{ github.repository }}
          GH_TOKEN: ${{ github.token }}
          ANDROID_KEYSTORE: ${{ secrets.ANDROID_KEYSTORE }}
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
