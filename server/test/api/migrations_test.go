package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/migrations"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

var schema1Hospital = fixture.Hospital{
	Specialties: model.Specialties{"cardiology", "stroke"},
	Diversion:   model.DiversionDiverting,
	Units:       []fixture.Unit{{BedType: model.BedTypeICU, OpenBeds: 1, AcceptedCount: 3, DeclinedCount: 1}},
}

// createSchema1Database returns a database that has only the first migration and holds the hospital.
func createSchema1Database(t *testing.T, spec fixture.Hospital) (*gorm.DB, model.Hospital) {
	t.Helper()
	t.Parallel()
	db, err := database.Open(harness.CreateDatabase(t).URL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	const fileName = "0001_initial_schema.sql"
	script, err := migrations.Files.ReadFile(fileName)
	require.NoError(t, err)
	require.NoError(t, db.Exec(string(script)).Error)
	require.NoError(t, db.Exec("CREATE TABLE schema_migrations (id varchar(255) PRIMARY KEY)").Error)
	require.NoError(t, db.Exec("INSERT INTO schema_migrations VALUES (?)", fileName).Error)

	stored, err := fixture.SeedHospital(db, spec, model.ReadSystemClock())
	require.NoError(t, err)
	return db, stored
}

func searchDatabase(t *testing.T, db *gorm.DB, bedType model.BedType) []*hospital.Match {
	t.Helper()
	hospitals := hospital.Service{DB: db, Now: model.ReadSystemClock}
	input := hospital.SearchInput{Need: hospital.Need{BedType: bedType}, MaxKm: 5, Page: model.Page{Limit: 10}}
	result, err := hospitals.Search(t.Context(), model.Actor{}, input)
	require.NoError(t, err)
	return result.Items
}

func dumpHospitalTables(t *testing.T, db *gorm.DB) map[string][]string {
	t.Helper()
	rowsByTable := map[string][]string{}
	for _, table := range []string{"hospitals", "units", "status_reports", "contact_outcomes", "outcome_counts", "directory_version"} {
		var rows []string
		require.NoError(t, db.Raw("SELECT CAST(stored AS text) FROM "+table+" stored ORDER BY 1").Scan(&rows).Error)
		require.NotEmpty(t, rows, table)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

func TestMigrationKeepsRowsOfSchema1(t *testing.T) {
	db, _ := createSchema1Database(t, schema1Hospital)
	expectedRows := dumpHospitalTables(t, db)

	require.NoError(t, database.Migrate(t.Context(), db))

	assert.Equal(t, expectedRows, dumpHospitalTables(t, db))
}

func TestSearchFindsStatusPublishedUnderSchema1(t *testing.T) {
	db, stored := createSchema1Database(t, schema1Hospital)

	require.NoError(t, database.Migrate(t.Context(), db))

	matches := searchDatabase(t, db, model.BedTypeICU)
	require.Len(t, matches, 1)
	assert.Equal(t, stored.Specialties, matches[0].Hospital.Specialties)
	assert.Equal(t, stored.Diversion, matches[0].Hospital.Diversion)
	assert.Equal(t, hospital.Capacity{
		OutcomeCount: model.OutcomeCount{AcceptedCount: 3, DeclinedCount: 1}, HasUnit: true, OpenBeds: new(1), BedsUpdatedAt: stored.StatusUpdatedAt,
	}, matches[0].Capacity)
}

func TestSearchFindsNotReportingHospitalOfSchema1ForEveryBedType(t *testing.T) {
	db, _ := createSchema1Database(t, fixture.Hospital{IsNotReporting: true})

	require.NoError(t, database.Migrate(t.Context(), db))

	for _, bedType := range model.BedTypes {
		assert.Len(t, searchDatabase(t, db, bedType), 1, bedType)
	}
}
