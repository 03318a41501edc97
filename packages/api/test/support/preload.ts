// Tests empty their database, so they must never see the address of a real one.
delete process.env.DATABASE_URL;
