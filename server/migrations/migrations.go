// Package migrations embeds the numbered SQL files that define the database schema.
package migrations

import "embed"

// Files holds the migrations. They apply in file name order, and a released file never changes.
//
//go:embed *.sql
var Files embed.FS
