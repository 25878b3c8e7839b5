package directory

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/geo"
	"wardline/server/internal/model"
)

// maxMoveKm separates a corrected position from another hospital that has the same id.
const maxMoveKm = 50

// ErrInvalidRows comes with an ImportReport that lists the rows.
var ErrInvalidRows = errors.New("nothing was imported, because the file has invalid rows")

type ImportOptions struct {
	importfile.Options
	IsDryRun    bool
	SkipInvalid bool
}

// ImportReport counts each row of the file once.
type ImportReport struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	// ClosedCount includes hospitals that were already closed or were never stored.
	ClosedCount  int
	InvalidCount int
	// Problems is ordered by line.
	Problems []importfile.Problem
}

func (r ImportReport) FormatCounts() string {
	return fmt.Sprintf("%d added, %d updated, %d unchanged, %d closed, %d invalid",
		r.AddedCount, r.UpdatedCount, r.UnchangedCount, r.ClosedCount, r.InvalidCount)
}

// importPlan holds the listings that differ from the stored ones.
type importPlan struct {
	report    ImportReport
	additions []*listing
	updates   []*listing
}

// Import upserts the hospitals of the file at path by source id, in one transaction.
func (s *Service) Import(ctx context.Context, path string, options ImportOptions) (ImportReport, error) {
	file, err := importfile.Read(path, options.Options)
	if err != nil {
		return ImportReport{}, err
	}
	var report ImportReport
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		report, err = importFile(tx, file, options)
		return err
	})
	return report, err
}

// importFile locks only the hospitals that it changes, so the others can publish meanwhile.
func importFile(tx *gorm.DB, file importfile.File, options ImportOptions) (ImportReport, error) {
	if err := database.AcquireLock(tx, "directory import"); err != nil {
		return ImportReport{}, err
	}
	plan, err := planImport(tx, file)
	switch {
	case err != nil:
		return ImportReport{}, err
	case plan.report.InvalidCount > 0 && !options.SkipInvalid:
		return plan.report, ErrInvalidRows
	case options.IsDryRun:
		return plan.report, nil
	}
	if len(plan.updates) > 0 {
		if err := lockListings(tx, plan.updates); err != nil {
			return ImportReport{}, err
		}
		// A first publish may have committed before the lock. It can only remove updates from the plan.
		if plan, err = planImport(tx, file); err != nil {
			return ImportReport{}, err
		}
	}
	return plan.report, writeListings(tx, slices.Concat(plan.additions, plan.updates))
}

func planImport(tx *gorm.DB, file importfile.File) (importPlan, error) {
	plan := importPlan{report: ImportReport{Problems: slices.Clone(file.Problems)}}
	for entries := range slices.Chunk(file.Entries, batchSize) {
		listingBySourceID, err := loadListings(tx, entries)
		if err != nil {
			return importPlan{}, err
		}
		for _, entry := range entries {
			if stored, isStored := listingBySourceID[entry.SourceID]; isStored {
				plan.addStoredEntry(entry, stored)
			} else {
				plan.addNewEntry(entry)
			}
		}
	}
	slices.SortStableFunc(plan.report.Problems, func(first, second importfile.Problem) int { return cmp.Compare(first.Line, second.Line) })
	plan.report.InvalidCount = importfile.CountInvalidRows(plan.report.Problems)
	return plan, nil
}

func (p *importPlan) addNewEntry(entry *importfile.Entry) {
	if model.PointsTo(entry.IsClosed, true) {
		p.report.ClosedCount++
		return
	}
	hospital := model.Hospital{ID: uuid.New(), SourceID: entry.SourceID, Type: model.HospitalTypeOther, Diversion: model.DiversionOpen}
	p.additions = append(p.additions, mergeEntry(&listing{hospital: hospital}, entry))
	p.report.AddedCount++
}

func (p *importPlan) addStoredEntry(entry *importfile.Entry, stored *listing) {
	distanceKm := geo.ComputeDistanceKm(geo.Point{Lat: stored.hospital.Lat, Lng: stored.hospital.Lng}, entry.Position)
	if distanceKm > maxMoveKm {
		p.report.Problems = append(p.report.Problems, entry.NewPositionProblem(fmt.Sprintf(
			"would move %q (source id %s) by %.1f km, over the limit of %d km; if the file has another agency's ids, pass --source NAME",
			stored.hospital.Name, entry.SourceID, distanceKm, maxMoveKm)))
		return
	}
	merged := mergeEntry(stored, entry)
	isChanged := !merged.equals(stored)
	if isChanged {
		p.updates = append(p.updates, merged)
	}
	switch {
	case model.PointsTo(entry.IsClosed, true):
		p.report.ClosedCount++
	case isChanged:
		p.report.UpdatedCount++
	default:
		p.report.UnchangedCount++
	}
}
