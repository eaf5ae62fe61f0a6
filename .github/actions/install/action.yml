name: Install
description: Node and the project's packages, patched.

runs:
  using: composite
  steps:
    - uses: actions/setup-node@v5
      with:
        node-version: 20
        cache: npm
    - run: npm ci
      shell: bash
