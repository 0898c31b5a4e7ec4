#!/bin/sh
# Patroni runs this once, on the first primary. No standby exists yet to confirm a commit.
exec ${POSTGRES_PROGRAMS}/psql "$1" --set ON_ERROR_STOP=1 <<'SQL'
\getenv app_password APP_ROLE_PASSWORD
\getenv media_password MEDIA_ROLE_PASSWORD
set synchronous_commit = local;
create role app login password :'app_password';
create role media login password :'media_password';
create database app owner app;
create database media owner media;
revoke all on database app, media from public;
SQL
