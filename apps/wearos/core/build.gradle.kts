plugins {
    alias(libs.plugins.kotlin.jvm)
}

kotlin {
    jvmToolchain(17)
}

dependencies {
    testImplementation(libs.gson)
    testImplementation(libs.junit)
}

tasks.test {
    val repositoryDirectory = rootProject.file("../..")
    systemProperty("repositoryDirectory", repositoryDirectory.path)
    inputs.dir(repositoryDirectory.resolve("test/watch/vectors"))
}
