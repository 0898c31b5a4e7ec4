#!/bin/sh
# Makes a private certificate authority in FOLDER (once), and the certificate that the sites show each other.
# Usage: make-certificates.sh FOLDER ADDRESS...
set -eu
folder=$1
shift
umask 077
mkdir -p "$folder"
cd "$folder"

issue() { openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes "$@"; }

[ -f ca.key ] || issue -days 7300 -subj '/CN=Employee Communication CA' -keyout ca.key -out ca.crt \
  -addext 'keyUsage=critical,keyCertSign'

# It names every site, since a connection to one site's proxy may end at another site.
names=$(printf 'IP:%s,' "$@")
issue -days 825 -subj '/CN=employee-communication-site' -CA ca.crt -CAkey ca.key -keyout site.key -out site.crt \
  -addext "subjectAltName=${names%,}" -addext 'basicConstraints=critical,CA:FALSE' \
  -addext 'extendedKeyUsage=serverAuth,clientAuth'
