package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"wardline/server/migrations"
)

// Migrate applies all pending migrations in one transaction. Concurrent callers wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := AcquireLock(tx, "migrations"); err != nil {
			return err
		}
		// ValidateUnknownMigrations stops an older binary from starting on a newer schema.
		options := &gormigrate.Options{TableName: "schema_migrations", ValidateUnknownMigrations: true}
		if err := gormigrate.New(tx, options, steps).Migrate(); err != nil {
			return fmt.Errorf("apply migrations: %w", err)
		}
		return nil
	})
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		script, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return nil, err
		}
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(tx *gorm.DB) error { return tx.Exec(string(script)).Error },
		}
	}
	return steps, nil
}
