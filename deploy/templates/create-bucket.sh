#!/bin/sh
# Run once, on any site, when all three media servers are up. SeaweedFS syncs to disk only when told to.
exec weed -config_dir=${CONFIG_FOLDER} -logtostderr=true shell -master=${SITE_ADDRESS}:9333 -filer=${SITE_ADDRESS}:8888 <<'COMMANDS'
s3.bucket.create -name media
fs.configure -locationPrefix=/buckets/media/ -replication=100 -volumeGrowthCount=4 -fsync -apply
COMMANDS
