package directory

import (
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/database"
	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/model"
)

// batchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const batchSize = 1000

var importedColumns = []string{
	"name", "type", "address", "city", "state", "lat", "lng", "main_phone", "trauma_level", "has_helipad", "specialties", "is_delisted",
}

// loadListings returns the stored listings of the entries, by source id.
func loadListings(tx *gorm.DB, entries []*importfile.Entry) (map[string]*listing, error) {
	sourceIDs := make(pq.StringArray, len(entries))
	for index, entry := range entries {
		sourceIDs[index] = entry.SourceID
	}
	var rows []struct {
		model.Hospital
		TotalBeds map[model.BedType]int `gorm:"serializer:json"`
	}
	err := tx.Table("hospitals").
		Select("*, (SELECT json_object_agg(bed_type, total_beds) FROM units WHERE hospital_id = hospitals.id) AS total_beds").
		Where("source_id = ANY (?::text[])", sourceIDs).Find(&rows).Error
	listingBySourceID := make(map[string]*listing, len(rows))
	for _, row := range rows {
		listingBySourceID[row.SourceID] = &listing{hospital: row.Hospital, totalBeds: row.TotalBeds}
	}
	return listingBySourceID, err
}

// lockListings must precede the first write. A publish locks its hospital and then directory_version,
// so the opposite order could deadlock.
func lockListings(tx *gorm.DB, listings []*listing) error {
	sourceIDs := make(pq.StringArray, len(listings))
	for index, listing := range listings {
		sourceIDs[index] = listing.hospital.SourceID
	}
	var lockedIDs []string
	err := database.LockRows(tx).Table("hospitals").Where("source_id = ANY (?::text[])", sourceIDs).Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return err
	}
	// Outcome writes lock these rows in primary key order. The import's writes would lock them in the file's order.
	return tx.Exec("SELECT FROM search_entries WHERE hospital_id = ANY (?::uuid[]) ORDER BY hospital_id, bed_type FOR NO KEY UPDATE",
		pq.StringArray(lockedIDs)).Error
}

// writeListings executes no statement for an empty list, because even one that affects no row renews the directory's ETag.
func writeListings(tx *gorm.DB, listings []*listing) error {
	for batch := range slices.Chunk(listings, batchSize) {
		if err := upsertHospitals(tx, batch); err != nil {
			return err
		}
		if err := replaceDirectoryUnits(tx, batch); err != nil {
			return err
		}
	}
	return nil
}

func upsertHospitals(tx *gorm.DB, listings []*listing) error {
	hospitals := make([]*model.Hospital, len(listings))
	for index, listing := range listings {
		hospitals[index] = &listing.hospital
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns(importedColumns),
	}).Create(hospitals).Error
}

// replaceDirectoryUnits writes units without open beds, and only for hospitals that are not reporting.
func replaceDirectoryUnits(tx *gorm.DB, listings []*listing) error {
	var hospitalIDs []uuid.UUID
	var units []model.Unit
	for _, listing := range listings {
		if listing.hospital.IsReporting() {
			continue
		}
		hospitalIDs = append(hospitalIDs, listing.hospital.ID)
		for bedType, bedCount := range listing.totalBeds {
			units = append(units, model.Unit{ID: uuid.New(), HospitalID: listing.hospital.ID, BedType: bedType, TotalBeds: bedCount})
		}
	}
	if err := tx.Delete(&model.Unit{}, "hospital_id IN ?", hospitalIDs).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(units, batchSize).Error
}
