package database

import (
	"errors"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/model"
)

// LockRows makes the query lock its rows until the transaction ends.
// The lock does not block inserts that reference those rows.
func LockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// AcquireLock holds the advisory lock of the given name until the transaction ends.
func AcquireLock(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

// FindOne returns a row of the query, or notFoundError when it has none.
func FindOne[T any](query *gorm.DB, notFoundError error) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFoundError
	}
	return row, err
}

// FindPage returns one page of an ordered query.
func FindPage[T any](query *gorm.DB, page model.Page) (model.List[T], error) {
	var rows []T
	if err := query.Limit(page.Limit + 1).Offset(page.Offset).Find(&rows).Error; err != nil {
		return model.List[T]{}, err
	}
	return model.List[T]{Items: rows[:min(len(rows), page.Limit)], HasMore: len(rows) > page.Limit}, nil
}

// RequireAffectedRows returns the statement's error, or notFoundError when it affected no row.
func RequireAffectedRows(result *gorm.DB, notFoundError error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return notFoundError
	}
	return result.Error
}
